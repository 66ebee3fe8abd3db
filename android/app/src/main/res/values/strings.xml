<resources>
  <string name="app_name">Shelfway</string>
</resources>