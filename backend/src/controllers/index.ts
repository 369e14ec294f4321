import type { EndpointName, InputOf, ResponseOf } from '@qist/contract'

import type { SessionContext } from '@/controllers/controller'
import * as alertController from '@/controllers/alertController'
import * as applicationController from '@/controllers/applicationController'
import * as authController from '@/controllers/authController'
import * as carController from '@/controllers/carController'
import * as contractController from '@/controllers/contractController'
import * as deletionController from '@/controllers/deletionController'
import * as favoriteController from '@/controllers/favoriteController'
import * as notificationController from '@/controllers/notificationController'
import * as offerController from '@/controllers/offerController'
import * as paymentController from '@/controllers/paymentController'
import * as pricingController from '@/controllers/pricingController'
import * as reviewController from '@/controllers/reviewController'
import * as staffApplicationController from '@/controllers/staffApplicationController'
import * as staffCarController from '@/controllers/staffCarController'
import * as statusController from '@/controllers/statusController'
import * as userController from '@/controllers/userController'

type Controllers = {
  [Name in EndpointName]: (context: SessionContext, input: InputOf<Name>) => Promise<ResponseOf<Name>>
}

/** The type makes a call without a controller a compile error. */
export const controllers: Controllers = {
  ...alertController,
  ...applicationController,
  ...authController,
  ...carController,
  ...contractController,
  ...deletionController,
  ...favoriteController,
  ...notificationController,
  ...offerController,
  ...paymentController,
  ...pricingController,
  ...reviewController,
  ...staffApplicationController,
  ...staffCarController,
  ...statusController,
  ...userController,
}
