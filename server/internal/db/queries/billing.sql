-- name: ListBillingContacts :many
SELECT users.id, users.display_name, users.phone
FROM memberships
JOIN users ON users.id = memberships.user_id
WHERE memberships.active AND memberships.role = 'pm' AND memberships.property_ids = '{}'
ORDER BY memberships.created_at, users.display_name;

-- name: SetPlanStatus :execrows
-- A trial that has ended would lapse again at once, so it gets a new end.
UPDATE organizations SET
    plan_status = @plan_status,
    trial_ends_at = CASE WHEN @plan_status = 'trial' AND trial_ends_at <= get_current_time()
        THEN @new_trial_ends_at::timestamptz ELSE trial_ends_at END
WHERE id = get_org_id();

-- name: ListPlanUserIDs :many
SELECT user_id FROM memberships WHERE active;
