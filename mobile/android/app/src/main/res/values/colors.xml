<resources>
    <color name="background">#F5F5F8</color>
    <color name="primary">#5B21E6</color>
    <color name="logo_mat">#2B86F5</color>
</resources>
