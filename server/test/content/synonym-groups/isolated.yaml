id: isolated
phrases: [isolated, locked out]
