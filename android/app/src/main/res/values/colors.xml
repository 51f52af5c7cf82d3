<resources>
    <color name="background">#ffffff</color>
    <color name="field">#f3f3f4</color>
    <color name="accent">#087a53</color>
    <color name="launch_background">#16171a</color>
</resources>
