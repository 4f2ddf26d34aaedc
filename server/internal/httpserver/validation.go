package httpserver

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"turnstead/internal/apperror"
	"turnstead/internal/storable"
)

// maxYearsFromToday bounds the number of days that a forecast or a reschedule has to count.
const maxYearsFromToday = 10

var errUnstorableText = apperror.New(apperror.Invalid, "invalid_request", "Text must be UTF-8 without NUL characters.")

// hasStorableText checks the query string and jsonBody.
func hasStorableText(r *http.Request, jsonBody []byte) bool {
	for _, values := range r.URL.Query() {
		if !storable.IsText(strings.Join(values, ",")) {
			return false
		}
	}
	return storable.IsJSON(jsonBody)
}

func validateRequest(r *http.Request, route *routers.Route, now time.Time) error {
	urlParams := chi.RouteContext(r.Context()).URLParams
	pathParams := make(map[string]string, len(urlParams.Keys))
	for index, key := range urlParams.Keys {
		pathParams[key] = urlParams.Values[index]
	}
	options := &openapi3filter.Options{
		ExcludeRequestBody: isMultipart(route.Operation),
		// The handler then decodes the validated value, not raw JSON whose keys may differ in case.
		KeepValidatedValue: true,
	}
	if route.Operation.RequestBody != nil {
		dateValidator := openapi3.NewCallbackValidator(func(text string) error { return validateDate(text, now) })
		options.SchemaValidationOptions = []openapi3.SchemaValidationOption{openapi3.WithStringFormatValidator("date", dateValidator)}
	}
	return openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, PathParams: pathParams, Route: route, Options: options,
	})
}

func validateDate(text string, now time.Time) error {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil || date.Before(now.AddDate(-maxYearsFromToday, 0, 0)) || date.After(now.AddDate(maxYearsFromToday, 0, 0)) {
		return fmt.Errorf("expected a YYYY-MM-DD date within %d years of today", maxYearsFromToday)
	}
	return nil
}
