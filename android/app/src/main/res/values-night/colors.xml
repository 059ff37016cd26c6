<resources>
    <color name="page">#171513</color>
    <color name="accent">#F0946A</color>
</resources>
