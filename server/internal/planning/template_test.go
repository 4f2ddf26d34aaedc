package planning_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
)

func listTemplates(client *apitest.Client) []api.Template {
	return apitest.Get[api.TemplateList](client, "/templates").Items
}

func listTemplateNames(client *apitest.Client) []string {
	return db.ConvertRows(listTemplates(client), func(template api.Template) string { return template.Name })
}

func getTemplatePath(client *apitest.Client, index int) string {
	return "/templates/" + listTemplates(client)[index].ID.String()
}

func buildTemplateInput(name string) api.TemplateInput {
	return api.TemplateInput{Name: name, Tasks: []api.TemplateTask{{Trade: "inspection", WorkingDayOffset: 1}}}
}

func TestNewOrganizationHasThreeTemplates(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	assert.Equal(t, []string{"Standard turn", "Light turn", "Heavy turn"}, listTemplateNames(org.SM))
}

func TestInitialTemplatesUseCreatorLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.SignInNewUser()
	server.ExecuteSQL("UPDATE users SET language = 'es' WHERE id = $1", creator.UserID)

	creator.SetTokens(apitest.Post[api.Tokens](creator, "/organizations", apitest.Body{"name": "Casa", "display_name": "Ana"}))

	assert.Equal(t, []string{"Estándar", "Ligera", "A fondo"}, listTemplateNames(creator))
	assert.Equal(t, "Retoques", listTemplates(creator)[0].Tasks[1].Scope)
}

func TestCreateTemplateSortsTasksAndAddsInspection(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	template := apitest.Post[api.Template](org.SM, "/templates", api.TemplateInput{Name: "Eviction", Tasks: []api.TemplateTask{
		{Trade: "cleaning", WorkingDayOffset: 3}, {Trade: "other", Scope: " Trash-out ", WorkingDayOffset: 0},
	}})

	assert.Equal(t, []api.TemplateTask{
		{Trade: "other", Scope: "Trash-out", WorkingDayOffset: 0},
		{Trade: "cleaning", WorkingDayOffset: 3},
		{Trade: "inspection", WorkingDayOffset: 3},
	}, template.Tasks)
}

func TestUpdateTemplateReplacesNameAndTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPut, getTemplatePath(org.SM, 1), buildTemplateInput("Check only")).RequireSuccess()

	template := listTemplates(org.SM)[1]
	assert.Equal(t, "Check only", template.Name)
	assert.Equal(t, []api.TemplateTask{{Trade: "inspection", WorkingDayOffset: 1}}, template.Tasks)
}

func TestDefaultTemplateIsListedFirst(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	input := buildTemplateInput("Heavy turn")
	input.MakeDefault = new(true)

	org.SM.Send(http.MethodPut, getTemplatePath(org.SM, 2), input).RequireSuccess()

	assert.Equal(t, []string{"Heavy turn", "Standard turn", "Light turn"}, listTemplateNames(org.SM))
}

func TestDeletingDefaultTemplateMakesNextOneDefault(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodDelete, getTemplatePath(org.SM, 0), nil).RequireSuccess()

	template := listTemplates(org.SM)[0]
	assert.Equal(t, "Light turn", template.Name)
	assert.True(t, template.IsDefault)
}

func TestLastTemplateCannotBeDeleted(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	for range 2 {
		org.SM.Send(http.MethodDelete, getTemplatePath(org.SM, 0), nil).RequireSuccess()
	}

	org.SM.Send(http.MethodDelete, getTemplatePath(org.SM, 0), nil).RequireError(http.StatusConflict, "last_template")
}

func TestTemplateNameIsUniqueIgnoringCase(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	response := org.SM.Send(http.MethodPost, "/templates", buildTemplateInput(" light TURN"))

	response.RequireError(http.StatusBadRequest, "template_name_taken")
}

func TestTemplateCountIsLimited(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	for index := range 17 {
		org.SM.Send(http.MethodPost, "/templates", buildTemplateInput(strconv.Itoa(index))).RequireSuccess()
	}

	response := org.SM.Send(http.MethodPost, "/templates", buildTemplateInput("One more"))

	response.RequireError(http.StatusConflict, "too_many_templates")
}

func TestAnotherOrganizationCannotChangeTemplate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	otherPM := org.CreateOrganization().PM
	path := getTemplatePath(org.SM, 0)

	otherPM.Send(http.MethodPut, path, buildTemplateInput("Renamed")).RequireError(http.StatusNotFound, "not_found")
	otherPM.Send(http.MethodDelete, path, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestWorkerCannotUseTemplates(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.Tech.Send(http.MethodGet, "/templates", nil).RequireError(http.StatusForbidden, "forbidden")
	org.Tech.Send(http.MethodPost, "/templates", buildTemplateInput("Mine")).RequireError(http.StatusForbidden, "forbidden")
}
