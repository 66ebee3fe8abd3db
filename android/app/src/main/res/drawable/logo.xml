<!-- src/assets/logo.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
  <path
      android:fillColor="@color/brand"
      android:pathData="M17,0H47a17,17 0,0 1,17 17V47a17,17 0,0 1,-17 17H17a17,17 0,0 1,-17 -17V17a17,17 0,0 1,17 -17z"/>
  <path
      android:pathData="M44,18H26a7,7 0,0 0,0 14h12a7,7 0,0 1,0 14H20"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="6"/>
  <path android:fillColor="#FFB340" android:pathData="M39.5,18a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z"/>
  <path android:fillColor="#FFFFFF" android:pathData="M13.5,46a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z"/>
</vector>
