// Package turnstead embeds the API description, from which the server and app types are generated.
package turnstead

import _ "embed"

//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
