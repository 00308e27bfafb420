<resources>
    <!-- Slate itself is too dark to read as a button in a dark dialog. -->
    <color name="accent">#A9BDCB</color>
    <color name="canvas">#11161A</color>
</resources>
