<resources>
    <!-- From Android 12 the system draws the launch screen, with the launcher icon on it. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand</item>
    </style>
</resources>
