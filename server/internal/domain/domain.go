// Package domain holds the rules of make-ready work. It performs no I/O.
package domain

// Role is a member's role in one organization.
type Role string

// The roles.
const (
	RolePM     Role = "pm"
	RoleSM     Role = "sm"
	RoleTech   Role = "tech"
	RoleVendor Role = "vendor"
)

// IsManager reports whether the role is pm or sm. The other roles are workers.
func (r Role) IsManager() bool {
	return r == RolePM || r == RoleSM
}

// PlanStatus is the state of an organization's subscription.
type PlanStatus string

// The plan statuses. Only PlanLapsed makes an organization read-only.
const (
	PlanTrial   PlanStatus = "trial"
	PlanActive  PlanStatus = "active"
	PlanPastDue PlanStatus = "past_due"
	PlanLapsed  PlanStatus = "lapsed"
)

// Trade is a kind of work.
type Trade string

// The trades.
const (
	TradeMaintenance Trade = "maintenance"
	TradeCleaning    Trade = "cleaning"
	TradeCarpet      Trade = "carpet"
	TradePaint       Trade = "paint"
	TradeInspection  Trade = "inspection"
	TradeOther       Trade = "other"
)
