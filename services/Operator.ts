/** The person or company that runs this deployment and is responsible for its users' data. */
export interface Operator {
  name: string;
  postalAddress: string;
  email: string;
}
