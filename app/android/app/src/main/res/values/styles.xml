<resources>
    <style name="Theme.Santun" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/slate</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/canvas</item>
        <item name="android:windowBackground">@color/canvas</item>
        <item name="android:windowLightStatusBar">@bool/light_canvas</item>
    </style>

    <style name="Theme.Santun.Splash">
        <item name="android:windowBackground">@drawable/splash</item>
    </style>
</resources>
