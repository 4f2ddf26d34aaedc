package importer

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/importer/rentroll"
	"turnstead/internal/optional"
)

// genericWordsPattern matches what "The Harbor View Apartments" has beyond "Harbor View".
var genericWordsPattern = regexp.MustCompile(`(?i)^the |[ ,]+(?:apartments?(?: homes)?|apts\.?|llc)$`)

// group holds the units that a file lists under one property name.
type group struct {
	source rentroll.Property
	units  []*rentroll.Unit
	target *targetProperty
}

// targetProperty is the property that receives one or more groups.
type targetProperty struct {
	// id is nil for a property that does not exist yet.
	id *uuid.UUID
	// name is empty while the user has yet to choose.
	name       string
	today      civil.Date
	isArchived bool
}

// propertyIndex finds the caller's properties. Names are normalized, and only an id finds an archived property.
type propertyIndex struct {
	byID        map[uuid.UUID]*targetProperty
	byName      map[string]*targetProperty
	byAlias     map[string]*targetProperty
	byShortName map[string]*targetProperty
	activeIDs   []uuid.UUID
	// utcToday stands in for the date at a new property. It is the same in a preview and its confirmation.
	utcToday civil.Date
}

func (p *plan) planGroups(ctx context.Context, tx *db.Tx, input importInput) error {
	index, err := loadPropertyIndex(ctx, tx)
	if err != nil {
		return err
	}
	p.groups = groupUnits(input.report.Units)
	for _, current := range p.groups {
		if current.target = index.chooseTarget(current.source.Name, input.options); current.target == nil {
			return apperror.ErrNotFound.WithField("options")
		}
	}
	return nil
}

func groupUnits(units []rentroll.Unit) []*group {
	var groups []*group
	groupsByName := map[string]*group{}
	for index, unit := range units {
		name := strings.ToLower(unit.Property.Name)
		if groupsByName[name] == nil {
			groupsByName[name] = &group{source: unit.Property}
			groups = append(groups, groupsByName[name])
		}
		groupsByName[name].units = append(groupsByName[name].units, &units[index])
	}
	return groups
}

func loadPropertyIndex(ctx context.Context, tx *db.Tx) (*propertyIndex, error) {
	properties, err := tx.ListProperties(ctx)
	if err != nil {
		return nil, fmt.Errorf("list properties: %w", err)
	}
	aliases, err := tx.ListPropertyAliases(ctx)
	if err != nil {
		return nil, fmt.Errorf("list property aliases: %w", err)
	}

	index := &propertyIndex{
		byID:        map[uuid.UUID]*targetProperty{},
		byName:      map[string]*targetProperty{},
		byAlias:     map[string]*targetProperty{},
		byShortName: map[string]*targetProperty{},
		utcToday:    civil.DateOf(tx.Now.UTC()),
	}
	for _, property := range properties {
		target := &targetProperty{id: &property.ID, name: property.Name, today: property.Today, isArchived: property.Archived}
		index.byID[property.ID] = target
		if !property.Archived {
			index.byName[rentroll.NormalizeName(property.Name)], index.byShortName[shortenName(property.Name)] = target, target
			index.activeIDs = append(index.activeIDs, property.ID)
		}
	}
	for _, alias := range aliases {
		if target := index.byID[alias.PropertyID]; target != nil && !target.isArchived {
			index.byAlias[alias.NormalizedName] = target
		}
	}
	return index, nil
}

func shortenName(name string) string {
	return rentroll.NormalizeName(genericWordsPattern.ReplaceAllString(name, ""))
}

// chooseTarget returns nil when options name a property id that the caller cannot see.
func (i *propertyIndex) chooseTarget(groupName string, options api.ImportOptions) *targetProperty {
	var choice api.ImportGroupChoice
	choices := optional.Get(options.Groups)
	if index := slices.IndexFunc(choices, func(candidate api.ImportGroupChoice) bool { return candidate.Name == groupName }); index >= 0 {
		choice = choices[index]
	}

	switch {
	case choice.PropertyID != nil:
		return i.byID[*choice.PropertyID]
	case choice.PropertyName != nil:
		return i.findOrAddTarget(optional.GetTrimmed(choice.PropertyName))
	case groupName == "" && options.PropertyID != nil:
		return i.byID[*options.PropertyID]
	case groupName == "" && len(i.activeIDs) == 1:
		return i.byID[i.activeIDs[0]]
	}

	name := rentroll.NormalizeName(groupName)
	if target := cmp.Or(i.byName[name], i.byAlias[name], i.byShortName[shortenName(groupName)]); target != nil {
		return target
	}
	if groupName == strings.ToUpper(groupName) {
		groupName = cases.Title(language.English).String(groupName)
	}
	return i.findOrAddTarget(groupName)
}

func (i *propertyIndex) findOrAddTarget(propertyName string) *targetProperty {
	name := rentroll.NormalizeName(propertyName)
	if i.byName[name] == nil {
		i.byName[name] = &targetProperty{name: propertyName, today: i.utcToday}
	}
	return i.byName[name]
}
