<resources>
    <color name="background">#16171a</color>
    <color name="field">#242528</color>
    <color name="accent">#0ecb81</color>
    <color name="launch_background">#16171a</color>
</resources>
