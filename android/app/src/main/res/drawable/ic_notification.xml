<!-- The mark of src/assets/logo.svg in white, for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
  <group android:translateX="-10" android:translateY="-10">
    <path
        android:pathData="M44,18H26a7,7 0,0 0,0 14h12a7,7 0,0 1,0 14H20"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="6"/>
    <path android:fillColor="#FFFFFF" android:pathData="M39.5,18a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z"/>
    <path android:fillColor="#FFFFFF" android:pathData="M13.5,46a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0z"/>
  </group>
</vector>
