module.exports = {
  api: {
    input: '../backend/openapi.json',
    output: {
      target: 'src/api/generated.ts',
      client: 'axios-functions',
      // Without this, operations have no Idempotency-Key parameter.
      headers: true,
      prettier: true,
      override: { mutator: { path: 'src/api/httpClient.ts', name: 'sendRequest' } },
    },
  },
};
