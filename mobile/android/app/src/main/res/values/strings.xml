<resources>
    <string name="app_name">Matside</string>
    <string name="health_rationale_title">How Matside uses your health data</string>
    <string name="health_rationale_message">Matside reads the steps, workouts, sleep, meals and body measurements that you allow, and stores them in your account to show your progress. Your coach can see them while you’re connected. Matside never writes to Health Connect, and never uses your data for advertising.</string>
    <string name="privacy_policy">Privacy policy</string>
</resources>
