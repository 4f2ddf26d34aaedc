package httpserver

import (
	"turnstead/internal/account"
	"turnstead/internal/audit"
	"turnstead/internal/auth"
	"turnstead/internal/billing"
	"turnstead/internal/board"
	"turnstead/internal/export"
	"turnstead/internal/health"
	"turnstead/internal/importer"
	"turnstead/internal/notification"
	"turnstead/internal/photo"
	"turnstead/internal/planning"
	"turnstead/internal/portfolio"
	"turnstead/internal/property"
	"turnstead/internal/punch"
	"turnstead/internal/schedule"
	"turnstead/internal/task"
	"turnstead/internal/team"
	"turnstead/internal/turn"
	"turnstead/internal/walk"
)

// The aliases give each embedded Handler a distinct field name.
type (
	accountHandler      = account.Handler
	auditHandler        = audit.Handler
	authHandler         = auth.Handler
	billingHandler      = billing.Handler
	boardHandler        = board.Handler
	exportHandler       = export.Handler
	healthHandler       = health.Handler
	importerHandler     = importer.Handler
	notificationHandler = notification.Handler
	photoHandler        = photo.Handler
	planningHandler     = planning.Handler
	portfolioHandler    = portfolio.Handler
	propertyHandler     = property.Handler
	punchHandler        = punch.Handler
	scheduleHandler     = schedule.Handler
	taskHandler         = task.Handler
	teamHandler         = team.Handler
	turnHandler         = turn.Handler
	walkHandler         = walk.Handler
)

// featureHandlers implements api.StrictServerInterface through its embedded handlers.
type featureHandlers struct {
	accountHandler
	auditHandler
	authHandler
	billingHandler
	boardHandler
	exportHandler
	healthHandler
	importerHandler
	notificationHandler
	photoHandler
	planningHandler
	portfolioHandler
	propertyHandler
	punchHandler
	scheduleHandler
	taskHandler
	teamHandler
	turnHandler
	walkHandler
}

func newFeatureHandlers(d Dependencies) featureHandlers {
	return featureHandlers{
		accountHandler:      account.Handler{Pool: d.Pool},
		auditHandler:        audit.Handler{Pool: d.Pool},
		authHandler:         auth.Handler{Pool: d.Pool, TokenIssuer: d.TokenIssuer, MailSender: d.MailSender, MailCatalog: d.MailCatalog},
		billingHandler:      billing.Handler{Pool: d.Pool, ReceiptVerifier: d.ReceiptVerifier, SupportEmail: d.Settings.SupportEmail},
		boardHandler:        board.NewHandler(d.Pool),
		exportHandler:       export.NewHandler(d.Pool, d.PhotoStorage),
		healthHandler:       health.Handler{Pool: d.Pool},
		importerHandler:     importer.NewHandler(d.Pool),
		notificationHandler: notification.Handler{Pool: d.Pool},
		photoHandler:        photo.NewHandler(d.Pool, d.PhotoStorage),
		planningHandler:     planning.Handler{Pool: d.Pool},
		portfolioHandler:    portfolio.Handler{Pool: d.Pool},
		propertyHandler:     property.Handler{Pool: d.Pool},
		punchHandler:        punch.Handler{Pool: d.Pool},
		scheduleHandler:     schedule.Handler{Pool: d.Pool},
		taskHandler:         task.Handler{Pool: d.Pool},
		teamHandler:         team.Handler{Pool: d.Pool, TokenIssuer: d.TokenIssuer, MailSender: d.MailSender, MailCatalog: d.MailCatalog},
		turnHandler:         turn.Handler{Pool: d.Pool},
		walkHandler:         walk.Handler{Pool: d.Pool},
	}
}
