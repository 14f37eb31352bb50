<resources>
    <color name="background">#0E0D13</color>
    <color name="primary">#B69BFF</color>
    <color name="logo_mat">#5FB4FF</color>
</resources>
