<resources>
  <color name="splashscreen_background">#F5F5F7</color>
  <color name="iconBackground">#141414</color>
  <color name="colorPrimary">#30D158</color>
</resources>
