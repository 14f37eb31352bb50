-- Up Migration

-- provider names the health store of an imported log.
ALTER TABLE logs ADD COLUMN provider text CHECK (provider IN ('appleHealth', 'healthConnect'));

-- An earlier import did not record its store, which is known if the user has linked only one.
UPDATE logs SET provider = linked.provider
FROM (
    SELECT user_id, min(provider) AS provider FROM device_links WHERE data_group = 'activity'
    GROUP BY user_id HAVING count(*) = 1
) linked
WHERE logs.user_id = linked.user_id AND logs.source = 'device';
