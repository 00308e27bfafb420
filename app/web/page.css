html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A field's own frame shows that it has the focus. */
input,
textarea {
  outline: none;
}

/* The navigator hides a covered screen with display: none, under which a long
   list measures itself as empty, mounts every row and loses its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
