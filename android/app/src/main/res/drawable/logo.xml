<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M34,76V59q0,-2 2,-2h8q2,0 2,2V76zM36.25,60h3v3h-3zM40.75,60h3v3h-3zM36.25,65h3v3h-3zM40.75,65h3v3h-3zM36.25,70h3v3h-3zM40.75,70h3v3h-3zM48,76V54q0,-2 2,-2h8q2,0 2,2V76zM50.25,55h3v3h-3zM54.75,55h3v3h-3zM50.25,60h3v3h-3zM54.75,60h3v3h-3zM50.25,65h3v3h-3zM54.75,65h3v3h-3zM50.25,70h3v3h-3zM54.75,70h3v3h-3zM62,76V49q0,-2 2,-2h8q2,0 2,2V76zM64.25,50h3v3h-3zM68.75,50h3v3h-3zM64.25,55h3v3h-3zM68.75,55h3v3h-3zM64.25,60h3v3h-3zM68.75,60h3v3h-3zM64.25,65h3v3h-3zM68.75,65h3v3h-3zM64.25,70h3v3h-3zM68.75,70h3v3h-3z" />
    <path
        android:pathData="M35.5,50L47,39.5L54.5,42L70,32.5"
        android:strokeColor="#FBBF24"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.2" />
    <path
        android:pathData="M70,32.5h0.01"
        android:strokeColor="#FBBF24"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6.5" />
</vector>
