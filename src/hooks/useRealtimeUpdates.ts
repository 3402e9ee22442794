export function useRealtimeUpdates(): void {}
