<resources>
  <!-- Android 12 and later draw the launcher icon on this colour. -->
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowSplashScreenBackground">@color/background</item>
  </style>
</resources>
