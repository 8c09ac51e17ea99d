<resources>
    <color name="pine">#0f7a72</color>
    <color name="seafoam">#c8dad3</color>
</resources>
