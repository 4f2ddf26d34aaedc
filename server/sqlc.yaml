version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/db/queries
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        output_db_file_name: queries.gen.go
        output_models_file_name: models.gen.go
        output_batch_file_name: batch.gen.go
        output_files_suffix: .gen
        rename:
          { property_ids: PropertyIDs, user_ids: UserIDs, turn_ids: TurnIDs, task_ids: TaskIDs, unit_ids: UnitIDs }
        overrides:
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
          - { db_type: date, go_type: cloud.google.com/go/civil.Date }
          - { db_type: date, nullable: true, go_type: { import: cloud.google.com/go/civil, type: Date, pointer: true } }
          - { db_type: timestamptz, go_type: time.Time }
          - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
          - { column: '*.role', go_type: turnstead/internal/domain.Role }
          - { column: '*.trade', go_type: turnstead/internal/domain.Trade }
          - { column: '*.plan_status', go_type: turnstead/internal/domain.PlanStatus }
          - { column: '*.stage', go_type: turnstead/internal/domain.Stage }
          - { column: 'task*.status', go_type: turnstead/internal/domain.TaskStatus }
          - { column: 'audit_*.kind', go_type: turnstead/internal/domain.AuditKind }
          - { column: 'notifications.event', go_type: turnstead/internal/domain.NotificationEvent }
          - { column: '*.params', go_type: turnstead/internal/domain.Params }
          - column: '*.trades'
            go_type: { import: turnstead/internal/domain, type: Trade, slice: true }
          - column: '*.stage_before_lease'
            go_type: { import: turnstead/internal/domain, type: Stage, pointer: true }
          - column: '*.withdrawn_for_stage'
            go_type: { import: turnstead/internal/domain, type: Stage, pointer: true }
          - column: '*.status_before_withdrawal'
            go_type: { import: turnstead/internal/domain, type: TaskStatus, pointer: true }
          - column: '*.open_turn_stage'
            go_type: { import: turnstead/internal/domain, type: Stage, pointer: true }
