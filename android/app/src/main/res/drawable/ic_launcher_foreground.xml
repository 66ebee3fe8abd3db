<!-- The mark of src/assets/logo.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
  <group android:translateX="22" android:translateY="22">
    <path
        android:pathData="M44,18H26a7,7 0,0 0,0 14h12a7,7 0,0 1,0 14H20"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="6"/>
    <path android:fillColor="#FFB340" android:pathData="M39.5,18a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M13.5,46a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z"/>
  </group>
</vector>
