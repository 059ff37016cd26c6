<resources>
    <color name="page">#F9F6F1</color>
    <color name="accent">#A6461D</color>
    <color name="icon_background">#A6461D</color>
</resources>
