import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import * as z from 'zod';

import {messageOf} from '@/model/refusal';
import type {BackupParts} from '@/model/sync/backupTypes';
import type {Change, Receipt} from '@/model/sync/protocol';
import {ServerFailure} from '@/model/sync/serverFailure';
import {loginReply, pullReply, pushReply} from '@/schemas/backupCalls';
import {describeInvalid} from '@/schemas/backupRecords';
import {i18n} from '@/translations';

/** Time for a batch of readings on a poor mobile link. */
const TIMEOUT_MS = 120_000;
const LOGIN_TIMEOUT_MS = 20_000;

const EXPLAINED = [
  'wrong_credentials',
  'signed_out',
  'sign_up_closed',
  'account_exists',
  'too_many_attempts',
] as const;

const strangeReply = (cause: string) =>
  new ServerFailure(i18n.t('backup.failure.strange', {cause}));

const asFailure = (error: unknown) => {
  if (!isAxiosError(error) || !error.response) {
    const cause = messageOf(error);
    return new ServerFailure(i18n.t('backup.failure.unreachable', {cause}));
  }
  const {status, data} = error.response;
  const code = EXPLAINED.find(known => known === data?.error);
  const cause = [status, data?.message].join(' ').trim().slice(0, 200);
  const kind =
    code ?? (status === 404 ? 'strange' : status < 300 ? 'cut_off' : 'other');
  return new ServerFailure(i18n.t(`backup.failure.${kind}`, {cause}), status);
};

/** Nothing counts as backed up unless the server says so by its id. */
const requireAnswers = (records: Change[], receipt: Receipt) => {
  const {accepted, refused} = receipt;
  const answered = new Set([...accepted, ...refused.map(({id}) => id)]);
  if (records.every(({id}) => answered.has(id))) return receipt;
  throw strangeReply(i18n.t('backup.failure.unanswered'));
};

export const connectToServer: BackupParts['connect'] = (
  {address, grant},
  signal,
) => {
  const http = axios.create({
    baseURL: address,
    headers: grant && {Authorization: `Bearer ${grant.token}`},
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    proxy: false,
    signal,
  });

  const call = async <Reply>(
    reply: z.ZodType<Reply>,
    request: AxiosRequestConfig,
  ) => {
    const response = await http.request(request).catch(error => {
      throw asFailure(error);
    });
    const {data, error} = reply.safeParse(response.data);
    if (error) throw strangeReply(describeInvalid(error));
    return data;
  };

  // A Wi-Fi sign-in page also answers 200, but not with nothing.
  const nothing = z.literal('');

  return {
    login: data =>
      call(loginReply, {
        method: 'POST',
        url: '/auth/login',
        data,
        timeout: LOGIN_TIMEOUT_MS,
      }),
    logout: () =>
      call(nothing, {method: 'POST', url: '/auth/logout', data: {}}),
    pack: (type, records) => {
      const json = JSON.stringify({records});
      return params =>
        call(pushReply, {
          method: 'PUT',
          url: `/sync/${type}`,
          params,
          headers: {'Content-Type': 'application/json'},
          data: json,
          // axios would parse it again, only to see that it is JSON.
          transformRequest: [],
        }).then(receipt => requireAnswers(records, receipt));
    },
    pull: (since, caller) =>
      call(pullReply, {url: '/sync', params: {since, ...caller}}),
    deleteAccount: () => call(nothing, {method: 'DELETE', url: '/account'}),
  };
};
