<resources>
    <style name="Theme.Santun.Splash">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_mark</item>
        <item name="android:windowSplashScreenBackground">@color/canvas</item>
    </style>
</resources>
