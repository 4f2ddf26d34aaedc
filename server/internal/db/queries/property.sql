-- name: ListProperties :many
SELECT * FROM property_details ORDER BY lower(name), id;

-- name: GetPropertyDetail :one
SELECT * FROM property_details WHERE id = @id;

-- name: LockProperty :one
SELECT id FROM properties WHERE id = @id AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: CreateProperty :one
INSERT INTO properties (name, time_zone, target_days, address, entry_instructions, contact_phone)
VALUES (@name, @time_zone, @target_days, @address, @entry_instructions, @contact_phone)
RETURNING id;

-- name: GrantPropertyToActor :exec
-- The setting is updated too, so that the rest of the transaction can read the property.
UPDATE memberships SET property_ids = property_ids || @property_id::uuid
WHERE user_id = get_user_id() AND NOT manages_all_properties()
RETURNING set_config('turnstead.property_ids', property_ids::text, true);

-- name: UpdateProperty :exec
UPDATE properties SET
    name = coalesce(sqlc.narg(name), name),
    time_zone = coalesce(sqlc.narg(time_zone), time_zone),
    target_days = coalesce(sqlc.narg(target_days), target_days),
    address = coalesce(sqlc.narg(address), address),
    entry_instructions = coalesce(sqlc.narg(entry_instructions), entry_instructions),
    contact_phone = coalesce(sqlc.narg(contact_phone), contact_phone),
    working_days = coalesce(sqlc.narg(working_days), working_days),
    non_working_dates = coalesce(sqlc.narg(non_working_dates), non_working_dates),
    archived = coalesce(sqlc.narg(archived), archived)
WHERE id = @id;

-- name: DeleteProperty :exec
WITH deleted_units AS (
    UPDATE units SET deleted_at = get_current_time() WHERE units.property_id = @id AND units.deleted_at IS NULL
)
UPDATE properties SET deleted_at = get_current_time() WHERE properties.id = @id;

-- name: ListUnits :many
SELECT * FROM unit_details WHERE property_id = @property_id ORDER BY length(number), lower(number);

-- name: GetUnitDetail :one
SELECT * FROM unit_details WHERE id = @id;

-- name: LockUnit :one
SELECT id FROM units WHERE id = @id AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: CreateUnit :one
INSERT INTO units (property_id, number, floor_plan, market_rent_cents)
VALUES (@property_id, @number, @floor_plan, @market_rent_cents)
RETURNING id;

-- name: UpdateUnit :exec
UPDATE units SET
    number = coalesce(sqlc.narg(number), number),
    floor_plan = coalesce(sqlc.narg(floor_plan), floor_plan),
    market_rent_cents = coalesce(sqlc.narg(market_rent_cents), market_rent_cents),
    archived = coalesce(sqlc.narg(archived), archived)
WHERE id = @id;

-- name: DeleteUnit :exec
UPDATE units SET deleted_at = get_current_time() WHERE id = @id;

-- name: CreateMissingUnits :execrows
INSERT INTO units (property_id, number, floor_plan, market_rent_cents)
SELECT @property_id, unnest(@numbers::text[]), @floor_plan, @market_rent_cents
ON CONFLICT (property_id, lower(number)) WHERE deleted_at IS NULL DO NOTHING;

-- name: GetSetupProgress :one
SELECT
    (EXISTS (SELECT FROM memberships WHERE active AND user_id <> get_user_id())
        OR EXISTS (SELECT FROM invites WHERE used_by IS NULL AND revoked_at IS NULL AND expires_at > get_current_time())
    )::boolean AS has_team,
    (EXISTS (SELECT FROM turns))::boolean AS has_turn;
