/** Records each connection with its token and listeners. A test acts as the server by calling those listeners. */
export function createTestSocket() {
  const connections = [];
  return {
    connections,

    connect(token, listeners) {
      const connection = { token, isClosed: false, ...listeners };
      connections.push(connection);
      return () => {
        connection.isClosed = true;
      };
    },
  };
}
