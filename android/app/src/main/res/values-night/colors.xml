<resources>
  <color name="page">#0A0A0A</color>
  <color name="accent">#FF7B75</color>
</resources>
