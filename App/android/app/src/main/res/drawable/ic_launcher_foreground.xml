<!-- The paths of App/assets/icon.svg, inside an adaptive icon's margin. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M11,33.2L21.8,22.2Q23,21 24.6,21H36Q40,21 40,25V47Q40,51 36,51H24.6Q23,51 21.8,49.8L11,38.8Q8.4,36 11,33.2ZM17.4,36a3.6,3.6 0 1,0 7.2,0a3.6,3.6 0 1,0 -7.2,0Z" />
        <path
            android:pathData="M47,28A12,12 0 0,1 47,44M53.8,21.6A21.4,21.4 0 0,1 53.8,50.4"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeWidth="4.6" />
    </group>
</vector>
