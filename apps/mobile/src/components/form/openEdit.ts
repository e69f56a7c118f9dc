// Opens Edit, which keeps the answer hidden unless it has been seen already.
import { router } from 'expo-router';

export function openEdit(id: string, isRevealed: boolean): void {
  router.push(isRevealed ? `/edit/${id}?answer=shown` : `/edit/${id}`);
}
