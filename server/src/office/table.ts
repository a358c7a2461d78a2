import { accountRoutes } from './access/account';
import { auditPage } from './audit/log';
import { lessonRoutes } from './lessons/actions';
import { problemsPage } from './lessons/problems';
import { unmarkedPage } from './lessons/unmarked';
import { mailRoutes } from './mail/failingMail';
import { purchaseRoutes } from './payments/purchase';
import { purchasesPage } from './payments/purchaseList';
import { transferRoutes } from './payments/transferActions';
import { transferListRoutes } from './payments/transferList';
import { personRoutes } from './people/actions';
import { peoplePage } from './people/list';
import { messageRoutes } from './people/messages';
import { historyPages } from './people/history';
import { unlinkRoutes } from './people/unlink';
import { reportPages } from './reports/reports';
import type { OfficeRoute } from './routes';
import { agencyRoutes } from './settings/agency';
import { listRoutes } from './settings/lists';
import { packageRoutes } from './settings/package';
import { packagesPage } from './settings/packageList';
import { statementRoutes } from './statements/statement';
import { uploadRoutes } from './statements/upload';
import { todayPage } from './today/today';
import { tutorsPage } from './tutors/list';
import { suspensionRoutes } from './tutors/suspension';

/** Every page and form behind the sign-in. The access tests are made from this list. */
export const officeRoutes: OfficeRoute[] = [
  todayPage,
  tutorsPage,
  suspensionRoutes,
  peoplePage,
  personRoutes,
  historyPages,
  unlinkRoutes,
  messageRoutes,
  unmarkedPage,
  problemsPage,
  lessonRoutes,
  transferListRoutes,
  transferRoutes,
  purchasesPage,
  purchaseRoutes,
  uploadRoutes,
  statementRoutes,
  packagesPage,
  packageRoutes,
  agencyRoutes,
  listRoutes,
  reportPages,
  mailRoutes,
  auditPage,
  accountRoutes,
].flat();
