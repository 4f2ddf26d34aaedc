import MemberForm from '../../components/team/MemberForm';
import MemberLoader from '../../components/team/MemberLoader';

export default function MemberFormScreen({ route, navigation }) {
  return (
    <MemberLoader isModal userId={route.params.userId}>
      {({ member, properties }) => <MemberForm member={member} properties={properties} onSaved={navigation.goBack} />}
    </MemberLoader>
  );
}
