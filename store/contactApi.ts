import type { ContactFilter, ContactSummary } from '@/database/repositories/ContactRepository';
import type { Contact } from '@/domain/contact';
import { deleteContact } from '@/services/contacts/deleteContact';

import { api, readDatabase, runCommand } from './api';

export const { useListContactsQuery, useGetContactQuery, useSaveContactsMutation, useDeleteContactMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listContacts: build.query<ContactSummary[], ContactFilter>({
        queryFn: readDatabase(({ contacts }, filter) => contacts.list(filter)),
        providesTags: ['Contact', 'Order'],
      }),
      getContact: build.query<Contact | null, string>({
        queryFn: readDatabase(({ contacts }, contactId) => contacts.findById(contactId)),
        providesTags: ['Contact'],
      }),
      saveContacts: build.mutation<null, Contact[]>({
        queryFn: runCommand(({ database }, contacts) =>
          database.runInTransaction((repositories) => repositories.contacts.saveAll(contacts)),
        ),
        invalidatesTags: ['Contact'],
      }),
      deleteContact: build.mutation<null, string>({
        queryFn: runCommand(deleteContact),
        invalidatesTags: ['Contact'],
      }),
    }),
  });
