<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#1E40AF"
        android:startColor="#1873CC" />
</shape>
