<resources>
  <color name="page">#FFFFFF</color>
  <color name="accent">#C23B35</color>
</resources>
