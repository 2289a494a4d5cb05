<resources>
  <string name="app_name">Spoonmark</string>
  <color name="ic_launcher_background">#F24F48</color>
</resources>
