<resources>
    <color name="icon_background">#FFD633</color>
    <color name="page">#F2F2F6</color>
    <color name="tint">#0B45B5</color>
    <bool name="is_light">true</bool>
</resources>
