<resources>

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/action</item>
        <item name="colorPrimary">@color/action</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/screen_background</item>
        <!-- Light status bar text over the blue header. -->
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/launch_background</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>
