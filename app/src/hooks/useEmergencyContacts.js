import { useQuery } from '@tanstack/react-query';
import { contactsQuery } from '../store/contactsCache';

export const useEmergencyContacts = () => useQuery(contactsQuery);
