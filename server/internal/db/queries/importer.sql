-- name: LockImports :exec
-- One import runs at a time in an organization, so two cannot both create the same property.
SELECT pg_advisory_xact_lock(hashtextextended('import ' || get_org_id(), 0));

-- name: ReloadActorProperties :exec
-- The import that held the lock may have given the actor a property after this transaction began.
SELECT set_config('turnstead.property_ids', property_ids::text, true)
FROM memberships
WHERE org_id = get_org_id() AND user_id = get_user_id() AND active AND role IN ('pm', 'sm');

-- name: ListPropertyAliases :many
SELECT property_id, normalized_name FROM property_aliases ORDER BY used_at;

-- name: SavePropertyAlias :exec
INSERT INTO property_aliases (property_id, normalized_name) VALUES (@property_id, @normalized_name)
ON CONFLICT (org_id, property_id, normalized_name) DO UPDATE SET used_at = get_current_time();

-- name: ListUnitsOfProperties :many
SELECT * FROM units WHERE property_id = ANY (@property_ids::uuid[]) AND deleted_at IS NULL;

-- name: ListTurnDatesOfUnits :many
SELECT id, unit_id, stage, move_out_date, lease_date, dates_edited FROM turns WHERE unit_id = ANY (@unit_ids::uuid[]);

-- name: SaveImportedUnits :exec
INSERT INTO units (id, property_id, number, floor_plan, market_rent_cents)
SELECT unnest(@unit_ids::uuid[]), unnest(@property_ids::uuid[]), unnest(@numbers::text[]),
    unnest(@floor_plans::text[]), unnest(@market_rent_cents::integer[])
ON CONFLICT (id) DO UPDATE SET floor_plan = excluded.floor_plan, market_rent_cents = excluded.market_rent_cents;
