<resources>
  <color name="primary">#5CA8FF</color>
  <color name="background">#12151E</color>
</resources>
