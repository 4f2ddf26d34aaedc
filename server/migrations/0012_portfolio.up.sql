-- The turns made ready in the last 90 days at their property, today included.
CREATE VIEW recently_ready_turns WITH (security_invoker) AS
SELECT turn_metrics.*, days.since_ready::integer AS days_since_ready
FROM turn_metrics
CROSS JOIN LATERAL (SELECT today - get_local_date(ready_at, time_zone) AS since_ready OFFSET 0) AS days
WHERE stage <> 'cancelled'
    AND days.since_ready BETWEEN 0 AND 89
    -- A wider bound that the index on ready_at can use.
    AND ready_at > (SELECT get_current_time() - interval '91 days');
GRANT SELECT ON recently_ready_turns TO turnstead_manager;
