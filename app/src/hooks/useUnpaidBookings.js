import { useQuery } from '@tanstack/react-query';
import { KEPT_ON_PHONE } from '../lib/queryClient';
import { api } from '../services/api';

export const useUnpaidBookings = () =>
  useQuery({
    ...KEPT_ON_PHONE,
    queryKey: ['bookings', 'unpaid'],
    queryFn: ({ signal }) => api.get('/bookings', { params: { scope: 'unpaid' }, signal }),
  }).data ?? [];
