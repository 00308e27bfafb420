<resources>
    <color name="slate">#526674</color>
    <color name="accent">@color/slate</color>
    <color name="canvas">#F9FAFB</color>
</resources>
