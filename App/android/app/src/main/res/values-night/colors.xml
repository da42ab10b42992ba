<resources>
    <color name="page">#000000</color>
    <color name="tint">#8AB8FF</color>
    <bool name="is_light">false</bool>
</resources>
