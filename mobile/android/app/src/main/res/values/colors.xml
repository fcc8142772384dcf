<resources>
    <color name="background">#05000A</color>
    <color name="icon_background">#1C1032</color>
    <color name="primary">#8B3DFF</color>
</resources>
