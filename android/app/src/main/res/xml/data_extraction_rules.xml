<!--
  Moving straight to a new phone copies the journal, its photos and the settings whole.
  What the old phone remembers about permissions and sign-in stays behind.
-->
<data-extraction-rules>
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
