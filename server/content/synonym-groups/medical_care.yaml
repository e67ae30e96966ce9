id: medical_care
phrases:
  - ambulance/ambo/paramedic/medic/doctor/doc/nurse/clinic/hospital/treatment/checkup/check-up/medical
  - ambulancia/medico/paramedico
