package conformance_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"turnstead"
)

// mapKey stands for any key of an object with free keys. Every such object is keyed by trade.
const mapKey = "carpet"

var operationsByID = loadOperations()

type operation struct {
	*openapi3.Operation
	method string
	path   string
}

func loadOperations() map[string]operation {
	document, err := openapi3.NewLoader().LoadFromData(turnstead.OpenAPIDocument)
	if err != nil {
		panic(err)
	}
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			definition.Parameters = slices.Concat(pathItem.Parameters, definition.Parameters)
			operations[definition.OperationID] = operation{Operation: definition, method: method, path: path}
		}
	}
	return operations
}

func (o operation) isMultipart() bool {
	return o.RequestBody != nil && o.RequestBody.Value.Content["multipart/form-data"] != nil
}

func (o operation) isPublic() bool {
	return o.Security != nil && len(*o.Security) == 0
}

// listFields returns the schema of every parameter and of every value in the body, by field name.
func (o operation) listFields() map[string]*openapi3.Schema {
	fields := map[string]*openapi3.Schema{}
	for _, parameter := range o.Parameters {
		addFields(fields, parameter.Value.In+"."+parameter.Value.Name, parameter.Value.Schema.Value)
	}
	if o.RequestBody != nil {
		for _, mediaType := range o.RequestBody.Value.Content {
			addFields(fields, "body", mediaType.Schema.Value)
		}
	}
	return fields
}

func addFields(fields map[string]*openapi3.Schema, name string, schema *openapi3.Schema) {
	if len(schema.AllOf) == 0 {
		fields[name] = schema
	}
	for _, part := range schema.AllOf {
		addFields(fields, name, part.Value)
	}
	for key, property := range schema.Properties {
		addFields(fields, name+"."+key, property.Value)
	}
	if schema.Items != nil {
		addFields(fields, name+".0", schema.Items.Value)
	}
	if values := schema.AdditionalProperties.Schema; values != nil {
		addFields(fields, name+"."+mapKey, values.Value)
	}
}

func hasLimit(schema *openapi3.Schema) bool {
	switch {
	case schema.Type.Is("string"):
		return schema.MaxLength != nil || len(schema.Enum) > 0 || slices.Contains([]string{"uuid", "date", "date-time"}, schema.Format)
	case schema.Type.Is("integer"), schema.Type.Is("number"):
		return schema.Min != nil && schema.Max != nil
	case schema.Type.Is("array"):
		return schema.MaxItems != nil
	case schema.Type.Is("object"):
		return len(schema.Properties) > 0 || schema.MaxProps != nil
	default:
		return schema.Type.Is("boolean")
	}
}

func TestEveryRequestFieldStatesALimit(t *testing.T) {
	t.Parallel()
	for operationID, operation := range operationsByID {
		for name, schema := range operation.listFields() {
			assert.True(t, hasLimit(schema), "%s: %s states no limit", operationID, name)
		}
	}
}

func TestEveryUploadStatesABodyLimit(t *testing.T) {
	t.Parallel()
	for operationID, operation := range operationsByID {
		if operation.isMultipart() {
			assert.Contains(t, operation.Extensions, "x-max-body-bytes", operationID)
		}
	}
}

func TestEveryOperationHasARow(t *testing.T) {
	t.Parallel()
	hasRow := map[string]bool{}
	for _, row := range listRows() {
		hasRow[row.operationID] = true
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(operationsByID)), slices.Collect(maps.Keys(hasRow)))
}
