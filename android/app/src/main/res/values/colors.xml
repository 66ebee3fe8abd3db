<resources>
  <color name="brand">#0066DB</color>
  <color name="primary">#0066DB</color>
  <color name="background">#F9F9FF</color>
</resources>
