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

/* An icon is laid out like a view. */
.lucide {
  position: relative;
  flex-shrink: 0;
}

:focus-visible {
  outline: 2px solid CanvasText;
  outline-offset: 2px;
}

/* Tabs, pills and scrolling areas fill their frame, which would cut off a ring around them. */
:is([role='tab'], [role='radio'], [role='log'], div:not([role])):focus-visible {
  outline-offset: -2px;
}

/* A field's own frame shows that it has the focus, and a title is not a control. */
:is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}

/* The navigator hides a covered screen with display: none, under which a long
   list measures itself as empty, mounts every row and loses its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A tab that is not open only lies behind the open one, in reach of the Tab key. */
#root [aria-hidden='true'] :is(main, section) {
  content-visibility: hidden;
}
