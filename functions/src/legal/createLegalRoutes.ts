import { DELETION_PATH } from '@inkfold/core/legal/legalTexts';
import { languageSchema } from '@inkfold/core/primitives';

import type { Page, PageRequest, PageRoute } from '../links/PageRoute';
import type { FunctionServices } from '../services/FunctionServices';
import { deleteAccountByCode, requestDeletionCode } from './deleteAccountByCode';
import { renderAddressStep } from './renderDeletionPage';
import { renderLegalPage } from './renderLegalPage';

/** `?lang=` overrides the browser's language, because a store listing links one URL a language. */
function createRoute(
  method: PageRoute['method'],
  path: string,
  getPage: (request: PageRequest) => Page | Promise<Page>,
): PageRoute {
  return {
    method,
    path: new RegExp(`^${path}/?$`),
    async handle(request) {
      const language = languageSchema.catch(request.language).parse(request.rawRequest.query.lang);
      return { kind: 'page', page: await getPage({ ...request, language }) };
    },
  };
}

export function createLegalRoutes(services: FunctionServices): PageRoute[] {
  return [
    ...(['privacy', 'terms'] as const).map((name) =>
      createRoute('GET', `/${name}`, ({ language }) =>
        renderLegalPage(name, language, services.getOperator()),
      ),
    ),
    createRoute('GET', `${DELETION_PATH}(/confirm)?`, ({ language }) =>
      renderAddressStep(language, { email: '', keepsEvents: true }),
    ),
    createRoute('POST', DELETION_PATH, (request) => requestDeletionCode(services, request)),
    createRoute('POST', `${DELETION_PATH}/confirm`, (request) =>
      deleteAccountByCode(services, request),
    ),
  ];
}
